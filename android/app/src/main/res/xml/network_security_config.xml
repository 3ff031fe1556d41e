<?xml version="1.0" encoding="utf-8"?>
<!-- The player reads video from the app's own loopback server. Recorders are
     reached over raw sockets, which this policy does not govern. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">127.0.0.1</domain>
        <domain includeSubdomains="false">localhost</domain>
    </domain-config>
</network-security-config>
