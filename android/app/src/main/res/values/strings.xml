<resources>
    <string name="app_name">Leadlight</string>
</resources>
