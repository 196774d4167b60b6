<resources>
  <color name="control_fill">#7CC4CC</color>
  <color name="page_background">#0E1618</color>
  <color name="splashscreen_background">#0F2A2E</color>
</resources>
