<!-- The paths of assets/branding/splash-logo.svg, 96 dp wide on the system's 288 dp canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="54" android:translateY="54">
        <path
            android:fillColor="@color/icon_background"
            android:pathData="M34,18 h40 a16,16 0 0 1 16,16 v40 a16,16 0 0 1 -16,16 h-40 a16,16 0 0 1 -16,-16 v-40 a16,16 0 0 1 16,-16 Z" />
        <path
            android:pathData="M44.5,50 V43.5 a9.5,9.5 0 0 1 19,0 V50"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4.6" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M44,48.5 h20 a6,6 0 0 1 6,6 v14 a6,6 0 0 1 -6,6 h-20 a6,6 0 0 1 -6,-6 v-14 a6,6 0 0 1 6,-6 Z M52.3,62.2 V66 a1.7,1.7 0 0 0 3.4,0 V62.2 a3.6,3.6 0 1 0 -3.4,0 Z" />
    </group>
</vector>
