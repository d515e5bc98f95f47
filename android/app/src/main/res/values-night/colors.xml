<resources>
    <color name="accent">#4296e9</color>
    <color name="page">#121212</color>
</resources>
