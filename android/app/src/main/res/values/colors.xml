<resources>
  <color name="control_fill">#143F45</color>
  <color name="icon_background">#143F45</color>
  <color name="page_background">#F8F9FB</color>
  <color name="splashscreen_background">#143F45</color>
</resources>
