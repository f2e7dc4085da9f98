<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="42"
  android:viewportHeight="42">
  <group android:translateX="-11.5" android:translateY="-13">
    <path
      android:pathData="M21,46V18h14a8.5,8.5 0,0 1,0 17h-5l12,11"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="6"/>
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M15.5,46a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0M36,46a7,7 0,1 0,14 0a7,7 0,1 0,-14 0"/>
  </group>
</vector>
