<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
    <item name="colorPrimary">@color/app_primary</item>
    <item name="colorAccent">@color/app_accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/app_background</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
  </style>

  <!-- API 30 and earlier draw windowBackground; later levels draw the windowSplashScreen items. -->
  <style name="SplashTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/splash_background</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/splash_logo</item>
  </style>
</resources>
