<resources>
    <color name="accent">#B79CFF</color>
    <color name="background">#0F0C17</color>
</resources>
