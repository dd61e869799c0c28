<resources>
    <string name="app_name">Digital Lock Control</string>
    <string name="launcher_label">Lock Control</string>
</resources>
