<resources>
  <string name="app_name">Fadeline</string>
</resources>
