<?xml version="1.0" encoding="utf-8"?>
<!-- The path of src/components/Logo.tsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="168"
    android:viewportHeight="168">
    <group android:translateX="56" android:translateY="56">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M28 0a23 23 0 0 1 0 46h-8v5a5 5 0 0 1 -5 5h-5a5 5 0 0 1 -5 -5V23A23 23 0 0 1 28 0ZM24.5 14a3.5 3.5 0 0 1 7 0v5.5H37a3.5 3.5 0 0 1 0 7h-5.5V32a3.5 3.5 0 0 1 -7 0v-5.5H19a3.5 3.5 0 0 1 0 -7h5.5Z" />
    </group>
</vector>
