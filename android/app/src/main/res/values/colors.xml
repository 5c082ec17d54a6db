<resources>
    <color name="page">#07070F</color>
    <color name="cyan">#19E6FF</color>
</resources>
