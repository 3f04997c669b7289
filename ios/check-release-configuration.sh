#!/bin/sh
# An Xcode build phase. The variables are build settings, which Config.xcconfig takes from .env.
[ "$CONFIGURATION" = Release ] || exit 0

if [ -z "$APP_LINK_HOST" ] || [ "$API_URL" != "https://$APP_LINK_HOST" ]; then
  echo "error: A release needs API_URL to be https://<APP_LINK_HOST>, but they are '$API_URL' and '$APP_LINK_HOST'"
  exit 1
fi
