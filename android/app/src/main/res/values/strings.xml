<resources>
    <string name="app_name">Platebook</string>
</resources>
