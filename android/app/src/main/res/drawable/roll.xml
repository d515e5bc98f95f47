<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of src/assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="72dp"
    android:height="72dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="#64b5f6"
        android:pathData="M34 42H48V61H34Z" />
    <path
        android:fillColor="#ffffff"
        android:pathData="M34 23H66A13 19 0 0 1 79 42V79L73.67 75.5L68.33 79L63 75.5L57.67 79L52.33 75.5L47 79V42H34Z" />
    <path
        android:fillColor="#bbdefb"
        android:pathData="M34 23A13 19 0 0 1 34 61A13 19 0 0 1 34 23Z" />
    <path
        android:fillColor="@color/primary"
        android:pathData="M34 34.5A4.8 7.5 0 0 1 34 49.5A4.8 7.5 0 0 1 34 34.5Z" />
    <path
        android:pathData="M52.1 56H54.1M58.7 56H60.7M65.3 56H67.3M71.9 56H73.9"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
</vector>
