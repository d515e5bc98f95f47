<?xml version="1.0" encoding="utf-8"?>
<!-- The insets keep the roll inside every launcher's mask, at the same size in both layers. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/primary" />
    <foreground>
        <inset android:drawable="@drawable/roll" android:inset="18%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/roll_silhouette" android:inset="29%" />
    </monochrome>
</adaptive-icon>
