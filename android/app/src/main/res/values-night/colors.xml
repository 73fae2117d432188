<resources>
    <color name="header">#0F2749</color>
    <color name="primary">#8AB4F8</color>
</resources>
