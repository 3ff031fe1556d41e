<resources>
    <string name="app_name" translatable="false">DVR Viewer</string>
</resources>
