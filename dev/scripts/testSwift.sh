#!/usr/bin/env bash
# Tests Core, then checks the syntax and format of every Swift file. Arguments are passed to `swift test`.
# Files that import Apple's frameworks are only parsed: type-checking them needs Xcode.
set -euo pipefail
cd "$(dirname "$0")/../.."

swift_files=()
while IFS= read -r file; do
  swift_files+=("$file")
done < <(git ls-files --cached --others --exclude-standard '*.swift')

bash dev/scripts/withSwift.sh swift test --package-path modules/quietline-native "$@"
bash dev/scripts/withSwift.sh swiftc -frontend -parse "${swift_files[@]}"
bash dev/scripts/withSwift.sh swift format lint --strict --parallel "${swift_files[@]}"
echo "Checked the syntax and format of ${#swift_files[@]} Swift files."
