#!/bin/sh
# Starts the built server with the flags that keep its memory small. Arguments go to Node in its place.

# Otherwise glibc keeps the memory of a worker that has finished.
export MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=131072

[ $# -gt 0 ] || set -- "$(dirname "$0")/dist/main.js"

# Left alone, the heap grows with the machine's memory rather than with the work.
# With exec, Node takes this process over, and so gets the signals from Docker or systemd.
exec node --max-semi-space-size=16 --heap-growing-percent=25 "$@"
