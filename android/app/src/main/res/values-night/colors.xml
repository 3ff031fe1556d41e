<resources>
    <color name="accent">#ff7fa0</color>
    <color name="background">#0f0f0f</color>
</resources>
