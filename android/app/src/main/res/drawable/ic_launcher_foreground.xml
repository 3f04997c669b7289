<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/icon/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M63.38 31.91 A24 24 0 0 1 72.11 38.25 M77.91 56.09 A24 24 0 0 1 74.57 66.36 M59.4 77.38 A24 24 0 0 1 48.6 77.38 M33.43 66.36 A24 24 0 0 1 30.09 56.09 M35.89 38.25 A24 24 0 0 1 44.62 31.91"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M71.43 46.58 a5.4 5.4 0 1 0 10.8 0 a5.4 5.4 0 1 0 -10.8 0Z M62.71 73.42 a5.4 5.4 0 1 0 10.8 0 a5.4 5.4 0 1 0 -10.8 0Z M34.49 73.42 a5.4 5.4 0 1 0 10.8 0 a5.4 5.4 0 1 0 -10.8 0Z M25.77 46.58 a5.4 5.4 0 1 0 10.8 0 a5.4 5.4 0 1 0 -10.8 0Z" />
    <path
        android:fillColor="#FFFBBF24"
        android:pathData="M48.6 30.0 a5.4 5.4 0 1 0 10.8 0 a5.4 5.4 0 1 0 -10.8 0Z" />
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M54.0 44.5 L63.04 51.06 L59.58 61.69 L48.42 61.69 L44.96 51.06Z"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
