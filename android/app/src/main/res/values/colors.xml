<resources>
  <color name="app_background">#000000</color>
  <color name="app_primary">#C91D24</color>
  <color name="app_accent">#FF4C4C</color>
</resources>
