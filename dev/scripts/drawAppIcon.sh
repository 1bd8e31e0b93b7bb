#!/usr/bin/env bash
# Draws the app icon and the launch screen's mark, a Q whose tail is a level line. Needs ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/../../ios/Quietline/Assets.xcassets"

# A ring, a wedge that opens it, a round cap on its end, and the tail.
mark='fill none stroke "#ffffff" stroke-width 60 circle 496,512 496,762
  stroke none fill "#000000" polygon 496,512 842,712 842,820 496,820
  fill "#ffffff" circle 712.5,637 712.5,667
  stroke "#2ed373" stroke-linecap round line 496,762 780,762'

# App Store Connect rejects an icon with an alpha channel.
convert -size 1024x1024 xc:black -draw "$mark" -strip PNG24:AppIcon.appiconset/AppIcon.png

for scale in 2 3; do
  convert AppIcon.appiconset/AppIcon.png -resize "$((140 * scale))" -strip \
    "PNG24:LaunchMark.imageset/LaunchMark@${scale}x.png"
done
