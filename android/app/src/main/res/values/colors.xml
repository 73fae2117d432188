<!-- The values of src/components/ui/theme/tokens.ts. -->
<resources>
    <color name="header">#0B4DA2</color>
    <color name="primary">#0B4DA2</color>
    <color name="ic_launcher_background">#0B4DA2</color>
</resources>
