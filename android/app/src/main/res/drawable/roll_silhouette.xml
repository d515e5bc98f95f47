<?xml version="1.0" encoding="utf-8"?>
<!-- The logo in one colour, which Android tints: for reminders and for the themed app icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
    <group android:translateX="-17" android:translateY="-17">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M33 23A12 19 0 0 1 33 61A12 19 0 0 1 33 23ZM33 34.5A4.8 7.5 0 0 1 33 49.5A4.8 7.5 0 0 1 33 34.5Z" />
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M41 23H66A13 19 0 0 1 79 42V79L73.83 75.5L68.67 79L63.5 75.5L58.33 79L53.17 75.5L48 79V42A15 22 0 0 0 41 23ZM52 54.5H57.5V57.5H52ZM60.75 54.5H66.25V57.5H60.75ZM69.5 54.5H75V57.5H69.5Z" />
    </group>
</vector>
