<resources>
    <string name="app_name">Riffdeck</string>
</resources>
