#!/usr/bin/env bash
# Usage: withSwift.sh <command> [argument...]
# Runs a command of the Swift toolchain in the repository's root, so paths must be relative to it.
# SWIFT_ROOT names a Linux root directory that holds the toolchain, for distributions that do not package it.
set -euo pipefail
cd "$(dirname "$0")/../.."

if [[ -n "${SWIFT_ROOT:-}" ]]; then
  exec bwrap --bind "$SWIFT_ROOT" / --proc /proc --dev /dev --tmpfs /tmp --bind "$PWD" /mnt --chdir /mnt "$@"
fi

if ! command -v swift >/dev/null; then
  echo "swift is not on PATH. Install Swift 6, or set SWIFT_ROOT to a Linux root directory that holds it." >&2
  exit 1
fi
exec "$@"
