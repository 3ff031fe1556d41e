<?xml version="1.0" encoding="utf-8"?>
<!-- assets/images/icon.svg, scaled into the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.66" android:scaleY="0.66">
        <path
            android:fillColor="#ffffff"
            android:pathData="M22 26h26a4 4 0 0 1 4 4v18a4 4 0 0 1-4 4H22a4 4 0 0 1-4-4V30a4 4 0 0 1 4-4zM60 26h26a4 4 0 0 1 4 4v18a4 4 0 0 1-4 4H60a4 4 0 0 1-4-4V30a4 4 0 0 1 4-4zM22 56h26a4 4 0 0 1 4 4v18a4 4 0 0 1-4 4H22a4 4 0 0 1-4-4V60a4 4 0 0 1 4-4zM63 58.5a2 2 0 0 1 3-1.7l19 10.5a2 2 0 0 1 0 3.4L66 81.2a2 2 0 0 1-3-1.7z" />
    </group>
</vector>
