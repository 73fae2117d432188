<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Book -->
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M41 29h28a3 3 0 0 1 3 3v3.75h-36v-1.75a5 5 0 0 1 5 -5zM36 58.25h36v14.75h-30.5a2 2 0 0 0 0 4h29.5a1 1 0 0 1 0 2h-30a5 5 0 0 1 -5 -5zM43.25 62h21.5a1.25 1.25 0 0 1 1.25 1.25a1.25 1.25 0 0 1 -1.25 1.25h-21.5a1.25 1.25 0 0 1 -1.25 -1.25a1.25 1.25 0 0 1 1.25 -1.25zM43.25 67h12.5a1.25 1.25 0 0 1 1.25 1.25a1.25 1.25 0 0 1 -1.25 1.25h-12.5a1.25 1.25 0 0 1 -1.25 -1.25a1.25 1.25 0 0 1 1.25 -1.25z" />
    <!-- Plate -->
    <path
        android:fillColor="#FFD21F"
        android:fillType="evenOdd"
        android:pathData="M32.5 37.25h43a3.5 3.5 0 0 1 3.5 3.5v12.5a3.5 3.5 0 0 1 -3.5 3.5h-43a3.5 3.5 0 0 1 -3.5 -3.5v-12.5a3.5 3.5 0 0 1 3.5 -3.5z" />
    <!-- Border and lettering -->
    <path
        android:fillColor="#111111"
        android:fillType="evenOdd"
        android:pathData="M32.5 38.5h43a2.25 2.25 0 0 1 2.25 2.25v12.5a2.25 2.25 0 0 1 -2.25 2.25h-43a2.25 2.25 0 0 1 -2.25 -2.25v-12.5a2.25 2.25 0 0 1 2.25 -2.25zM32.5 39.25h43a1.5 1.5 0 0 1 1.5 1.5v12.5a1.5 1.5 0 0 1 -1.5 1.5h-43a1.5 1.5 0 0 1 -1.5 -1.5v-12.5a1.5 1.5 0 0 1 1.5 -1.5zM39.5 41h2.5v9.5h5v2.5h-7.5zM52.5 41h1.5a3.5 3.5 0 0 1 3.5 3.5v5a3.5 3.5 0 0 1 -3.5 3.5h-1.5a3.5 3.5 0 0 1 -3.5 -3.5v-5a3.5 3.5 0 0 1 3.5 -3.5zM52.75 43.5h1a1.25 1.25 0 0 1 1.25 1.25v4.5a1.25 1.25 0 0 1 -1.25 1.25h-1a1.25 1.25 0 0 1 -1.25 -1.25v-4.5a1.25 1.25 0 0 1 1.25 -1.25zM63.5 41h1.5a3.5 3.5 0 0 1 3.5 3.5v0.25h-2.5a1.25 1.25 0 0 0 -1.25 -1.25h-1a1.25 1.25 0 0 0 -1.25 1.25v4.5a1.25 1.25 0 0 0 1.25 1.25h1a1.25 1.25 0 0 0 1.25 -1.25v-0.75h-1.75v-2.25h4.25v3.25a3.5 3.5 0 0 1 -3.5 3.5h-1.5a3.5 3.5 0 0 1 -3.5 -3.5v-5a3.5 3.5 0 0 1 3.5 -3.5z" />
</vector>
