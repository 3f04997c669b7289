#!/bin/sh
# An Xcode build phase. The variables are build settings, which Config.xcconfig takes from .env.
[ "$CONFIGURATION" = Release ] || exit 0

if [ "${API_URL#https://}" = "$API_URL" ] || [ -z "$APP_LINK_HOST" ]; then
  echo "error: A release needs an https API_URL and an APP_LINK_HOST, but they are '$API_URL' and '$APP_LINK_HOST'"
  exit 1
fi
