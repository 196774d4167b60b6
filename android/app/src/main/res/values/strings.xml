<resources>
  <string name="app_name" translatable="false">Laneway</string>
</resources>
