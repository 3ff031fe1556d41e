<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds load their JavaScript from Metro, on another machine. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
