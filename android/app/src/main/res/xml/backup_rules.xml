<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. Saved passwords cannot be read without this phone's keys. -->
<full-backup-content>
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
</full-backup-content>
