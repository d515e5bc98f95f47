<resources>
    <color name="primary">#1976d2</color>
    <color name="accent">#1871ca</color>
    <color name="page">#f5f5f5</color>
</resources>
