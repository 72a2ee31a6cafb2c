<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="colorPrimary">#C91D24</color>
  <color name="activityBackground">#000000</color>
</resources>