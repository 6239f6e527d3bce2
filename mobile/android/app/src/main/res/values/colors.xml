<resources>
    <color name="blue">#024BAB</color>
    <color name="ink">#0A0A0A</color>
    <color name="orange">#FA731C</color>
</resources>
