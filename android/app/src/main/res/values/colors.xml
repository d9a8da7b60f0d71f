<resources>
    <color name="accent">#6D28D9</color>
    <color name="background">#F8F6FC</color>
</resources>
