<resources>
  <color name="splashscreen_background">#0077C8</color>
  <color name="iconBackground">#0077C8</color>
  <color name="colorPrimary">#0077C8</color>
</resources>