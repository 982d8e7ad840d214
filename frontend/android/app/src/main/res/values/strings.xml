<resources>
  <string name="app_name" translatable="false">Dagsro</string>
</resources>
