<resources>
    <color name="page">#191919</color>
    <color name="accent">#af0a7f</color>
</resources>
