<!-- The paths of assets/branding/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M44.5,50 V43.5 a9.5,9.5 0 0 1 19,0 V50"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="4.6" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M44,48.5 h20 a6,6 0 0 1 6,6 v14 a6,6 0 0 1 -6,6 h-20 a6,6 0 0 1 -6,-6 v-14 a6,6 0 0 1 6,-6 Z M52.3,62.2 V66 a1.7,1.7 0 0 0 3.4,0 V62.2 a3.6,3.6 0 1 0 -3.4,0 Z" />
</vector>
