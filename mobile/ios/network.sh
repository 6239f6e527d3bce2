#!/bin/sh
# A build phase. A debug build may use plain HTTP on the local network; a release may not.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif ! grep -Eqs "^SERVER_URL *= *[\"']?https://" "$SRCROOT/../.env.release"; then
  echo "error: Set SERVER_URL to an https:// address in mobile/.env.release." >&2
  exit 1
fi
