<resources>
    <string name="app_name">Nyoka Lite</string>
</resources>
