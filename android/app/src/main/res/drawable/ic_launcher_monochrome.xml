<!-- ic_launcher_foreground as an alpha mask, with transparent dimples. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="23" android:translateY="22.2" android:scaleX="0.85" android:scaleY="0.85">
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M17.5 61.5C14.6 41 20.4 25.6 35.5 18.9A13 13 0 0 0 37.3 30.2C27 35.6 20.2 45.6 17.5 61.5Z" />
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M37.1 22.7A10.8 10.8 0 0 1 58.7 22.7A10.8 10.8 0 0 1 37.1 22.7ZM47.37 22.17A1.48 1.48 45 0 1 49.5 24.3A1.48 1.48 45 0 1 47.37 22.17ZM51.33 23.62A1.32 1.48 15 0 1 53.94 24.32A1.32 1.48 15 0 1 51.33 23.62ZM48.82 26.13A1.32 1.48 75 0 1 49.52 28.74A1.32 1.48 75 0 1 48.82 26.13ZM50.41 20.19A1.32 1.48 -45 0 1 52.32 18.28A1.32 1.48 -45 0 1 50.41 20.19ZM45.39 25.21A1.32 1.48 135 0 1 43.48 27.12A1.32 1.48 135 0 1 45.39 25.21ZM54.98 20.4A0.93 1.48 -18 0 1 56.79 19.81A0.93 1.48 -18 0 1 54.98 20.4ZM55.14 24.44A0.93 1.48 13.5 0 1 56.99 24.88A0.93 1.48 13.5 0 1 55.14 24.44ZM53.16 27.96A0.93 1.48 45 0 1 54.51 29.31A0.93 1.48 45 0 1 53.16 27.96ZM49.64 29.94A0.93 1.48 76.5 0 1 50.08 31.79A0.93 1.48 76.5 0 1 49.64 29.94ZM45.6 29.78A0.93 1.48 108 0 1 45.01 31.59A0.93 1.48 108 0 1 45.6 29.78Z" />
  </group>
</vector>
