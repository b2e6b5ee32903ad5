<resources>
    <color name="app_background">#0B0F18</color>
    <color name="app_primary">#38B0FF</color>
    <color name="app_text">#F5F7FF</color>
    <color name="app_text_secondary">#A5AFC2</color>
</resources>
