<?xml version="1.0" encoding="utf-8"?>
<!-- A ball inside a ring of four players. Android uses only the alpha channel of a notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,4a8,8 0,1 0,0 16a8,8 0,1 0,0 -16z"
        android:strokeColor="#FFFFFFFF"
        android:strokeWidth="1.5" />
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M12,9a3,3 0,1 0,0 6a3,3 0,1 0,0 -6zM12,1.8a2.2,2.2 0,1 0,0 4.4a2.2,2.2 0,1 0,0 -4.4zM12,17.8a2.2,2.2 0,1 0,0 4.4a2.2,2.2 0,1 0,0 -4.4zM4,9.8a2.2,2.2 0,1 0,0 4.4a2.2,2.2 0,1 0,0 -4.4zM20,9.8a2.2,2.2 0,1 0,0 4.4a2.2,2.2 0,1 0,0 -4.4z" />
</vector>
