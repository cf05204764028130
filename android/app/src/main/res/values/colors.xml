<resources>
    <color name="app_background">#FAF7F0</color>
    <color name="app_primary">#24503A</color>
    <color name="launcher_background">#24503A</color>
</resources>
