<resources>
    <color name="app_background">#F3F6FB</color>
    <color name="app_primary">#0072D6</color>
    <color name="app_text">#0B1220</color>
    <color name="app_text_secondary">#566379</color>
</resources>
