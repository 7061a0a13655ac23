"""Builds the fonts of the server pages from npm's Inter: `python -m scripts.build_page_fonts`."""

import shutil
import subprocess
import sys
from pathlib import Path

BACKEND_DIRECTORY = Path(__file__).parent.parent
SOURCE_DIRECTORY = BACKEND_DIRECTORY.parent / "node_modules/@expo-google-fonts/inter"
OUTPUT_DIRECTORY = BACKEND_DIRECTORY / "keelway/static/fonts"
# Latin with its extensions, punctuation, currency signs, arrows and the minus sign.
UNICODE_RANGES = "20-24F,1E00-1EFF,2000-206F,20A0-20BF,2190-2193,2212"


def build_fonts() -> None:
    for style in ("400Regular", "600SemiBold", "700Bold"):
        arguments = [
            str(SOURCE_DIRECTORY / style / f"Inter_{style}.ttf"),
            f"--unicodes={UNICODE_RANGES}",
            "--layout-features+=tnum",
            "--flavor=woff2",
            f"--output-file={OUTPUT_DIRECTORY}/inter-{style[:3]}.woff2",
        ]
        subprocess.run([sys.executable, "-m", "fontTools.subset", *arguments], check=True)
    shutil.copyfile(SOURCE_DIRECTORY / "LICENSE_FONT", OUTPUT_DIRECTORY / "LICENSE")


if __name__ == "__main__":
    build_fonts()
