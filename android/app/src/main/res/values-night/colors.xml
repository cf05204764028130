<resources>
    <color name="app_background">#141814</color>
    <color name="app_primary">#9CCFAE</color>
</resources>
