<resources>
    <color name="brand">#be0069</color>
    <color name="accent">#be0069</color>
    <color name="background">#f0f4f8</color>
</resources>
