<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, where allowBackup="false" no longer stops a phone-to-phone transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
