<!-- Generated from src/assets/brand/sunrise.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <group android:translateX="0" android:translateY="0">
    <path
      android:pathData="M7.25 13.5a4.75 4.75 0 0 1 9.5 0M12 3.5v2M6.26 5.31l1.15 1.64M17.74 5.31l-1.15 1.64M2.73 9.75l1.85 0.75M21.27 9.75l-1.85 0.75M2 13.5h20M5.5 17h13M9 20.5h6"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="1.7" />
  </group>
</vector>
