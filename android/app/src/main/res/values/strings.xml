<resources>
    <string name="app_name">Nyoka</string>
</resources>
