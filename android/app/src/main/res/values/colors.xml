<resources>
  <color name="splashscreen_background">#0A3D4A</color>
  <color name="iconBackground">#D4F25A</color>
  <color name="colorPrimary">#0B6478</color>
  <color name="colorAccent">#0B6478</color>
  <color name="activityBackground">#0A3D4A</color>
</resources>