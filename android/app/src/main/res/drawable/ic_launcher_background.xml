<!-- The background of src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="18" android:translateY="18">
    <path android:pathData="M-18 -18H90V90H-18Z">
      <aapt:attr name="android:fillColor">
        <gradient android:type="linear" android:startX="0" android:startY="72" android:endX="72" android:endY="0">
          <item android:offset="0" android:color="#8A0D12" />
          <item android:offset="0.55" android:color="#C91D24" />
          <item android:offset="1" android:color="#EE3238" />
        </gradient>
      </aapt:attr>
    </path>
    <path
      android:fillColor="#220000"
      android:fillAlpha="0.26"
      android:pathData="M-18 -18H20L-4 90H-18ZM90 -18H76L52 90H90Z" />
  </group>
</vector>
