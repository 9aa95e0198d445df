<resources>
    <string name="app_name">Canterline</string>
</resources>
