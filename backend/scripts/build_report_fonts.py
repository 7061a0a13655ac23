"""Builds the fonts of the PDF reports from npm packages: `python -m scripts.build_report_fonts`."""

import shutil
import subprocess
import sys
import tarfile
from pathlib import Path
from tempfile import TemporaryDirectory

from scripts.build_page_fonts import BACKEND_DIRECTORY, SOURCE_DIRECTORY, UNICODE_RANGES

OUTPUT_DIRECTORY = BACKEND_DIRECTORY / "keelway/reports/fonts"
# Downloaded on demand, because the package holds 95 MB and the app does not use it.
CJK_PACKAGE = "@expo-google-fonts/noto-sans-sc@0.4.4"
# Adds Greek, Cyrillic, letterlike symbols and the square that replaces a missing glyph.
INTER_RANGES = f"{UNICODE_RANGES},2B0-52F,1F00-1FFF,2100-214F,25A1"
# CJK punctuation, kana, Simplified and Traditional ideographs, and full-width forms.
CJK_RANGES = "3000-30FF,4E00-9FFF,FF00-FFEF"


def write_subset(source_path: Path, unicode_ranges: str, output_name: str) -> None:
    arguments = [
        str(source_path),
        f"--unicodes={unicode_ranges}",
        "--layout-features=",
        "--no-hinting",
        "--notdef-outline",
        "--drop-tables+=vhea,vmtx,BASE",
        f"--output-file={OUTPUT_DIRECTORY / output_name}",
    ]
    subprocess.run([sys.executable, "-m", "fontTools.subset", *arguments], check=True)


def download_package(package: str, directory: Path) -> Path:
    command = ["npm", "pack", "--silent", package]
    archive_name = subprocess.check_output(command, cwd=directory, text=True).strip()
    with tarfile.open(directory / archive_name) as archive:
        archive.extractall(directory, filter=tarfile.data_filter)
    return directory / "package"


def build_fonts() -> None:
    for style in ("400Regular", "600SemiBold"):
        source_path = SOURCE_DIRECTORY / style / f"Inter_{style}.ttf"
        write_subset(source_path, INTER_RANGES, f"inter-{style[:3]}.ttf")
    shutil.copyfile(SOURCE_DIRECTORY / "LICENSE_FONT", OUTPUT_DIRECTORY / "LICENSE-inter")

    with TemporaryDirectory() as temporary_directory:
        package_directory = download_package(CJK_PACKAGE, Path(temporary_directory))
        source_path = package_directory / "400Regular/NotoSansSC_400Regular.ttf"
        write_subset(source_path, CJK_RANGES, "noto-sans-sc-400.ttf")
        shutil.copyfile(package_directory / "LICENSE_FONT", OUTPUT_DIRECTORY / "LICENSE-noto")


if __name__ == "__main__":
    build_fonts()
