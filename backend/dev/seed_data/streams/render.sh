#!/bin/sh
# Draws the sample recording and the sample live segment. Needs ffmpeg and `npm ci`.
set -eu
cd "$(dirname "$0")"

font=../../../../node_modules/@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf
background='gradients=s=640x360:r=10:c0=0x0F1826:c1=0x1C4A40:x0=0:y0=360:x1=640:y1=0:speed=0.00001'
skyline=''
x=0
for height in 46 84 62 118 74 98 54 132 88 66 108 50 92 70 124 58; do
  skyline="$skyline,drawbox=x=$x:y=ih-$height:w=38:h=$height:c=0x050A12@0.55:t=fill"
  x=$((x + 40))
done

render_video() {
  title=$1 caption=$2 duration=$3
  shift 3
  ffmpeg -loglevel error -y -f lavfi -i "$background" -f lavfi -i anullsrc=r=22050:cl=mono \
    -vf "format=yuv420p$skyline,
      drawtext=fontfile=$font:text='LARKSPUR RIDGE REALTY':fontsize=16:fontcolor=0xD4AF37:x=48:y=62,
      drawtext=fontfile=$font:text='$title':fontsize=44:fontcolor=0xF5F7FA:x=46:y=96,
      drawtext=fontfile=$font:fontsize=22:fontcolor=0xC7D0DC:x=48:y=160:$caption" \
    -t "$duration" -c:v libx264 -profile:v main -crf 26 -c:a aac -b:a 8k "$@"
}

render_video 'From the archive' "text='%{pts\:gmtime\:0\:%M\\\\\:%S}'" 90 -g 60 -movflags +faststart recording.mp4
# Not named .ts, which linters would read, or .m2ts, which selects Blu-ray packets.
render_video 'Sales meeting' "text='On air':alpha='0.65+0.35*cos(PI*t)'" 6 -g 20 -bf 0 -f mpegts live.mpegts
